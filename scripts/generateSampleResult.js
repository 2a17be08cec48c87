// Scan the bundled sample menu with the API that `npm run dev:server` runs, and store its result.
const fs = require('node:fs');
const path = require('node:path');

const API_URL = 'http://localhost:8000';
const IMAGE_PATH = path.join(__dirname, '../assets/sample-menu.jpg');
const RESULT_PATH = path.join(__dirname, '../app/data/sampleMenuResult.json');

async function postRequest(route, options) {
  const response = await fetch(API_URL + route, { method: 'POST', ...options });
  if (!response.ok) throw new Error(`POST ${route} failed with status=${response.status}`);
  return response.json();
}

async function generateSampleResult() {
  const { token } = await postRequest('/auth/installation');
  const body = new FormData();
  body.append('image', await fs.openAsBlob(IMAGE_PATH));
  body.append('mode', 'menu');
  const result = await postRequest('/scan', {
    body,
    headers: { Authorization: `Bearer ${token}` },
  });
  fs.writeFileSync(RESULT_PATH, JSON.stringify(result));
}

generateSampleResult();
