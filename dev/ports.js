const API_PORT = Number(process.env.EXPO_PUBLIC_API_PORT ?? 8000);
const SMTP_PORT = Number(process.env.MINGBAI_SMTP_PORT ?? 2525);

module.exports = { API_PORT, SMTP_PORT };
