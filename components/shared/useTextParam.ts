import { useRoute } from 'expo-router';

/**
 * Returns the route parameter `name`, or an empty string. Use it for a member's text, because
 * `useLocalSearchParams` decodes a second time and would turn a typed "%20" into a space.
 */
export function useTextParam(name: string): string {
  const params: Record<string, unknown> = { ...useRoute().params };
  // A link that repeats the parameter gives an array.
  return String(params[name] ?? '');
}
