export { IdentityScreen as default } from '@/components/profile/IdentityScreen';
