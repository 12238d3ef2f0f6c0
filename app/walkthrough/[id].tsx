export { WalkthroughScreen as default } from '@/components/walkthrough/WalkthroughScreen';
