export { PurchaseScreen as default } from '@/screens/ownership/purchase-screen';
