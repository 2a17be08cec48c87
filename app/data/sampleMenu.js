import result from './sampleMenuResult.json';

/** A bundled menu with the server's result for it. `npm run generate:sample` rewrites the result. */
export const SAMPLE_MENU = {
  id: 'sample',
  tiles: [{ source: require('../../assets/sample-menu.jpg'), width: 1500, height: 1420 }],
  result,
};
