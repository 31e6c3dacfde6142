export { VibrationPickerScreen as default } from '@/components/patterns/PatternPickerScreen';
