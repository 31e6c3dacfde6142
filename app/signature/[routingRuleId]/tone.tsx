export { TonePickerScreen as default } from '@/components/patterns/TonePickerScreen';
