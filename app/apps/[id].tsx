export { AppRuleScreen as default } from '@/components/rules/AppRuleScreen';
