import path from 'node:path';

export interface Service {
  name: string;
  command: string;
  env?: Record<string, string | number>;
  /** Answers with success once the service is ready. */
  readyUrl: string;
}

export interface Ports {
  api: number;
  smtp: number;
  mailbox: number;
  preview: number;
}

export const LOOPBACK = '127.0.0.1';

export function localUrl(port: number): string {
  return `http://${LOOPBACK}:${port}`;
}

interface ApiOptions {
  host: string;
  databaseUrl: string;
  dataFolder: string;
}

export function apiLogFile(dataFolder: string): string {
  return path.join(dataFolder, 'api.log');
}

export function apiService(
  ports: Pick<Ports, 'api' | 'smtp'>,
  { host, databaseUrl, dataFolder }: ApiOptions,
): Service {
  return {
    name: 'API',
    command: `node --import tsx server/main.ts > "${apiLogFile(dataFolder)}"`,
    env: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: `smtp://${LOOPBACK}:${ports.smtp}`,
      MAIL_FROM: 'Lagan <no-reply@lagan.test>',
      PUBLIC_URL: localUrl(ports.api),
      MEDIA_DIR: path.join(dataFolder, 'media'),
      HOST: host,
      PORT: ports.api,
    },
    readyUrl: `${localUrl(ports.api)}/v1/health`,
  };
}

export function mailboxService(ports: Ports, dataFolder: string): Service {
  return {
    name: 'Mailbox',
    command: 'maildev --silent',
    env: {
      MAILDEV_IP: LOOPBACK,
      MAILDEV_SMTP_PORT: ports.smtp,
      MAILDEV_WEB_PORT: ports.mailbox,
      MAILDEV_MAIL_DIRECTORY: path.join(dataFolder, 'mail'),
    },
    readyUrl: `${localUrl(ports.mailbox)}/healthz`,
  };
}

export function metroService(port: number): Service {
  return {
    name: 'Metro',
    command: `react-native start --no-interactive --port ${port}`,
    readyUrl: `${localUrl(port)}/status`,
  };
}

export function previewService(ports: Ports): Service {
  return {
    name: 'Preview',
    command: `vite dev/preview --logLevel warn --port ${ports.preview}`,
    env: { PREVIEW_API_URL: localUrl(ports.api) },
    readyUrl: localUrl(ports.preview),
  };
}
