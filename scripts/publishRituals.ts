// Publishes the ritual catalogue to a Firebase project, using Application Default Credentials.
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { publishRituals } from './ritualPublisher';

async function main(args: string[]): Promise<void> {
  const [projectId] = args;
  if (args.length !== 1 || !/^[a-z][a-z0-9-]+$/.test(projectId)) {
    throw new Error('Usage: npm run publish:rituals -- <projectId>');
  }
  const firestore = getFirestore(initializeApp({ projectId }));
  const { publishedCount, deletedIds } = await publishRituals(firestore);
  console.log(`Published ${publishedCount} rituals to ${projectId}.`);
  if (deletedIds.length > 0) console.log(`Deleted: ${deletedIds.join(', ')}`);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
