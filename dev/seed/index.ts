import { TEST_LOGINS } from '../testLogins';
import { hasMember, seedMember, type SeedOptions } from './seedMember';

const MEMBERS: SeedOptions[] = [
  { appleSub: TEST_LOGINS.freeMember.appleSub, history: 'twoWeeks', isSubscribed: false },
  { appleSub: TEST_LOGINS.subscriber.appleSub, history: 'ninetyDays', isSubscribed: true },
];

async function seedMissingMembers(): Promise<void> {
  for (const member of MEMBERS) {
    if (await hasMember(member.appleSub)) continue;
    await seedMember(member);
    console.log(`Seeded test login ${member.appleSub}`);
  }
}

seedMissingMembers().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
