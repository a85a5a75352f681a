import { Command, Option } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { firebaseServices } from '../adapters/firebaseServices';
import { OperatorError } from '../server/OperatorError';
import { runAdmin } from './runAdmin';

const program = new Command()
  .addOption(new Option('--project <id>', 'the Firebase project').env('GCLOUD_PROJECT'))
  .addOption(
    new Option('--bucket <name>', 'its default bucket, if not <project>.firebasestorage.app').env(
      'HOURWELL_BUCKET',
    ),
  );

await runAdmin(() => {
  const { project, bucket = `${project}.firebasestorage.app` } = program.opts();
  if (!project)
    throw new OperatorError(
      'Name the Firebase project with --project. For the emulators, use `npm run admin:dev`.',
    );
  return firebaseServices(initializeApp({ projectId: project, storageBucket: bucket }));
}, program);
