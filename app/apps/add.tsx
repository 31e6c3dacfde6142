export { AppPickerScreen as default } from '@/components/picker/AppPickerScreen';
