export interface CallEventsFromServer {}

export interface CallEventsFromApp {}
