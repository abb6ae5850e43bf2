import { PHONE_PLATFORMS, reportProblems } from '../phoneTools';
import { checkLinking } from './checkLinking';
import { checkProjects } from './checkProjects';
import { listNativeLibraries, readLinking } from './readLinking';
import { readProjects } from './readProjects';

const libraries = listNativeLibraries();
const problems = [
  ...checkProjects(readProjects()),
  ...PHONE_PLATFORMS.flatMap(platform => checkLinking(libraries, readLinking(platform))),
];
reportProblems(problems);
console.log(`Checked both projects and ${libraries.length} native libraries: ${problems.length} problems.`);
