const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');

const { SMTP_PORT } = require('./ports');

/** Start an SMTP server on loopback that delivers nothing and calls `onCode(email, code)`. */
function startSmtpSink(port, onCode) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, finishMessage) {
      simpleParser(stream).then(({ text }) => {
        onCode(session.envelope.rcptTo[0].address, text.match(/\b\d{6}\b/)?.[0]);
        finishMessage();
      }, finishMessage);
    },
  });
  server.listen(port, '127.0.0.1');
  return server;
}

if (require.main === module) {
  startSmtpSink(SMTP_PORT, (email, code) => console.log(`Sign-in code for ${email}: ${code}`));
}

module.exports = { startSmtpSink };
