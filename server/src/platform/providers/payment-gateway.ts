export interface PaymentGateway {
  methods: ('mobile_money' | 'card')[];
}
