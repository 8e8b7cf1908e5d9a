export { NotFoundScreen as default } from '@/screens/startup/error-screens';
