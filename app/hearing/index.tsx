export { HearingScreen as default } from '@/components/hearing/HearingScreen';
