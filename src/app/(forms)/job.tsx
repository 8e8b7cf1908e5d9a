export { JobScreen as default } from '@/screens/service/job-screen';
