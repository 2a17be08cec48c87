const fs = require('node:fs');

const { API_PORT } = require('../dev/ports');

async function postRequest(route, options) {
  const response = await fetch(`http://127.0.0.1:${API_PORT}${route}`, {
    method: 'POST',
    ...options,
  });
  if (!response.ok) throw new Error(`POST ${route} failed with status=${response.status}`);
  return response.json();
}

/** Scan a fixture with the API that `npm run dev:server` runs, and write its result file. */
async function writeScanResult({ imagePath, mode, resultPath }) {
  const { token } = await postRequest('/auth/installation');
  const body = new FormData();
  body.append('image', await fs.openAsBlob(imagePath));
  body.append('mode', mode);
  const result = await postRequest('/scan', {
    body,
    headers: { Authorization: `Bearer ${token}` },
  });
  fs.writeFileSync(resultPath, JSON.stringify(result));
}

module.exports = { writeScanResult };
