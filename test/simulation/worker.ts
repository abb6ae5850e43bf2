import { loadShippedCatalogue } from '../support/shippedCatalogue';
import { runSimulation } from './runSimulation';

console.log(JSON.stringify(runSimulation(loadShippedCatalogue(), JSON.parse(process.argv[2]))));
