import { parseArgs } from 'node:util';

import { checkSkeleton } from '../checks/checkSkeleton';
import { checkSurface } from '../checks/checkSurface';
import { describeKeys } from '../checks/describeKeys';
import { loadPosedExercises, type PosedExercise } from '../poses/poseFiles';
import { runCommand } from './runCommand';

function findProblems({ clip, exercise }: PosedExercise): string[] {
  try {
    return [...checkSkeleton(clip, exercise), ...checkSurface(clip, exercise)];
  } catch (error) {
    return [(error as Error).message];
  }
}

await runCommand(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { joints: { type: 'boolean' } },
  });
  const posedExercises = loadPosedExercises(positionals);
  let failureCount = 0;
  for (const posedExercise of posedExercises) {
    const problems = findProblems(posedExercise);
    const lines = [...problems, ...(values.joints ? describeKeys(posedExercise.clip) : [])];
    if (lines.length > 0) {
      console.log([posedExercise.exercise.id, ...lines].join('\n  '));
    }
    failureCount += problems.length > 0 ? 1 : 0;
  }
  console.log(`${posedExercises.length - failureCount} of ${posedExercises.length} clips pass`);
  process.exitCode = failureCount > 0 ? 1 : 0;
});
