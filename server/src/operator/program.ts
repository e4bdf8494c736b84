import { userInfo } from 'node:os';
import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import type { AppContext } from '../context.js';
import { auditRecords } from '../reports/tables.js';
import { createDailyRoom } from '../rooms/dailyRoom.js';
import type { OperatorRequest } from './audit.js';
import { removeRemix, removeSentence, removeStory } from './contentRemoval.js';
import { dismissReport, listOpenReports, listRoomSentences } from './reportReview.js';
import { seedStarterStories } from './starterStories.js';
import { banUser, resetNickname, unbanUser } from './userActions.js';

type AuditedAction = (context: AppContext, request: OperatorRequest) => Promise<void>;

const AUDITED_COMMANDS: [name: string, target: string, description: string, AuditedAction][] = [
  ['dismiss-report', 'report', 'dismiss every report of the same content', dismissReport],
  ['remove-sentence', 'sentence', 'remove a sentence and regenerate the reveal', removeSentence],
  ['remove-story', 'room', 'remove a room with its seed and its media', removeStory],
  ['remove-remix', 'track', 'remove one remix', removeRemix],
  ['reset-nickname', 'user', 'replace a nickname with a generated alias', resetNickname],
  ['ban-user', 'user', "refuse all of a user's requests but deletion", banUser],
  ['unban-user', 'user', 'lift a ban', unbanUser],
];

function parseId(value: string): string {
  const result = z.uuid().safeParse(value.trim());
  if (!result.success) throw new InvalidArgumentError('Expected a UUID.');
  return result.data;
}

/** Results are JSON Lines, which also keeps users' text from acting on the terminal. */
export function createOperatorProgram(
  getContext: () => Promise<AppContext>,
  printLine: (line: string) => void,
): Command {
  const program = new Command('operator');
  const printRows = (rows: object[]): void => rows.forEach((row) => printLine(JSON.stringify(row)));

  program
    .command('list-reports')
    .description('list the unresolved reports, oldest first')
    .action(async () => printRows(await listOpenReports(await getContext())));
  program
    .command('show-story')
    .description("list a room's sentences with their ids and authors")
    .argument('<room-id>', '', parseId)
    .action(async (roomId: string) =>
      printRows(await listRoomSentences(await getContext(), roomId)),
    );

  for (const [name, target, description, runAction] of AUDITED_COMMANDS) {
    program
      .command(name)
      .description(description)
      .argument(`<${target}-id>`, '', parseId)
      .requiredOption('--note <text>', 'the reason, for the audit record')
      .option('--operator <name>', 'who decided', userInfo().username)
      .action(async (targetId: string, options: Omit<OperatorRequest, 'targetId'>) => {
        await runAction(await getContext(), { ...options, targetId });
        printRows([{ completed: name, targetId }]);
      });
  }

  program
    .command('list-audit')
    .description('list the audit records, oldest first')
    .action(async () => {
      const { database } = await getContext();
      printRows(await database.select().from(auditRecords).orderBy(auditRecords.createdAt));
    });
  program
    .command('seed-radio')
    .description("add the narrator's starter stories and today's prompt of the day")
    .action(async () => {
      const context = await getContext();
      await createDailyRoom(context);
      printRows([{ addedStoryCount: await seedStarterStories(context) }]);
    });
  return program;
}
