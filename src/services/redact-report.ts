const EMAIL_PATTERN = /[\w.%+-]+(@|%40)[\w-]+(\.[\w-]+)+/g;
const JWT_PATTERN = /eyJ[\w-]+\.[\w-]+\.[\w-]+/g;

/** Returns a copy of a crash report with every email address and session token replaced. */
export function redactReport<Report>(report: Report): Report {
  const serializedReport = JSON.stringify(report, (_key, value: unknown) =>
    typeof value === 'string'
      ? value.replace(EMAIL_PATTERN, '[email]').replace(JWT_PATTERN, '[token]')
      : value,
  );
  return JSON.parse(serializedReport) as Report;
}
