import { useState } from 'react';

/** An edit of a saved value. It shows at once, and gives way when the saved value changes. */
export function useEditOf<Value>(saved: Value): [Value, (draft: Value) => void] {
  const [basis, setBasis] = useState(saved);
  const [draft, setDraft] = useState(saved);
  if (basis !== saved) {
    setBasis(saved);
    setDraft(saved);
  }
  return [draft, setDraft];
}
