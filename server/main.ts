import { mkdir } from 'node:fs/promises';
import closeWithGrace from 'close-with-grace';
import { buildServer } from './buildServer';
import { systemClock } from './clock';
import { openDatabase } from './db/openDatabase';
import { deleteExpired } from './deleteExpired';
import { sweepImports } from './imports/sweep';
import { takeStepsInChildProcess } from './imports/takeStepsInChildProcess';
import { createSmtpMailer } from './mail/smtpMailer';
import { createDiskFileStore } from './media/diskFileStore';
import { sweepMedia } from './media/sweep';
import { createPostgresBackend } from './postgresBackend';
import { reportFailure } from './reportFailure';
import { readServerSettings } from './settings';

const cleanUpEveryMs = 60 * 60 * 1000;
const longestQueryMs = 15_000;
const longestShutdownMs = 20_000;

async function serve() {
  const settings = readServerSettings(process.env);
  await mkdir(settings.MEDIA_DIR, { recursive: true });
  const database = await openDatabase(settings.DATABASE_URL, { longestSilenceMs: longestQueryMs });
  const backend = createPostgresBackend(database, {
    files: createDiskFileStore(settings.MEDIA_DIR),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    clock: systemClock,
    publicUrl: settings.PUBLIC_URL,
    takeImportStep: takeStepsInChildProcess({
      databaseUrl: settings.DATABASE_URL,
      mediaFolder: settings.MEDIA_DIR,
    }),
  });
  const server = buildServer(backend, {
    logStream: process.stdout,
    trustProxy: settings.TRUST_PROXY,
  });

  async function shutDown() {
    // A connection that is busy now would otherwise be kept alive, and hold up the exit.
    server.server.keepAliveTimeout = 1;
    await server.close();
    await database.destroy();
  }

  try {
    await server.listen({ host: settings.HOST, port: settings.PORT });
  } catch (error) {
    await shutDown();
    throw error;
  }

  function cleanUp() {
    server.background.run(() => deleteExpired(backend));
    server.background.run(() => sweepMedia(backend));
    server.background.run(() => sweepImports(backend));
  }
  cleanUp();
  setInterval(cleanUp, cleanUpEveryMs).unref();

  closeWithGrace({ delay: longestShutdownMs }, async reason => {
    server.log.info(reason, 'Shutting down');
    await shutDown();
  });
}

serve().catch(reportFailure);
