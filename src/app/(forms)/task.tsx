export { TaskScreen as default } from '@/screens/service/task-screen';
