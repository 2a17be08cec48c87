const { API_PORT } = require('../ports');
const { TEST_LOGIN_CODE } = require('./cannedRoutes');
const { createStubServer } = require('./server');

createStubServer().listen(API_PORT, () => {
  console.log(`Canned API on port ${API_PORT}. Any email signs in with ${TEST_LOGIN_CODE}.`);
  console.log(
    `Switches: curl -X PUT localhost:${API_PORT}/switches -d delayMs=3000 -d failure=500`,
  );
});
