export { MissedSummaryScreen as default } from '@/components/schedule/MissedSummaryScreen';
