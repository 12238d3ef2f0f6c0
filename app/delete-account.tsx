export { AccountDeletionScreen as default } from '@/components/account/AccountDeletionScreen';
