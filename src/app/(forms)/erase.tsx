export { EraseScreen as default } from '@/screens/backup/erase-screen';
