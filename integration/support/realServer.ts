/** The backend that the global setup started. Tests share it, each with accounts of its own. */
export const realServer = {
  apiUrl: String(process.env.INTEGRATION_API_URL),
  mailFile: String(process.env.INTEGRATION_MAIL_FILE),
};
