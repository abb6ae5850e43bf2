import { loadShippedCatalogue } from '../../dev/server/shippedCatalogue';
import { runSimulation } from './runSimulation';

console.log(JSON.stringify(runSimulation(loadShippedCatalogue(), JSON.parse(process.argv[2]))));
