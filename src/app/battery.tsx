export { BatteryScreen as default } from '@/screens/battery/battery-screen';
