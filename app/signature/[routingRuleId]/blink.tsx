export { BlinkPickerScreen as default } from '@/components/patterns/PatternPickerScreen';
