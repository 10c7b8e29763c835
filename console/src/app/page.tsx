export { QueuePage as default } from '../components/queue/QueuePage';
