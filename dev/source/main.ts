import {
  DEMO_FEED_ID,
  DEMO_SOURCE_PORT,
  DEMO_SOURCE_TOKEN,
  getFeedReadingsUrl,
} from './demoCredentials';
import { startDemoSource } from './startDemoSource';

const port = Number(process.env.SOURCE_PORT ?? DEMO_SOURCE_PORT);

startDemoSource({ port }).then(
  ({ url }) => {
    console.log(`Demo source address: ${getFeedReadingsUrl(url, DEMO_FEED_ID)}`);
    console.log(`Demo source token:   ${DEMO_SOURCE_TOKEN}`);
    console.log(`The same readings as a Nightscout site: ${url}`);
  },
  (error: unknown) => {
    console.error(`Cannot start the demo source with SOURCE_PORT=${port}: ${String(error)}`);
    process.exitCode = 1;
  },
);
