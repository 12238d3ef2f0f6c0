export { RitualDetailScreen as default } from '@/components/library/RitualDetailScreen';
