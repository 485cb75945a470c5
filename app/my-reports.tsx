export { MyReportsScreen as default } from '../src/components/report/MyReportsScreen';
