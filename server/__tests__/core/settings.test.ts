import { readDatabaseSettings, readServerSettings } from '../../settings';

const environment = {
  DATABASE_URL: 'postgres://lagan@localhost/lagan',
  SMTP_URL: 'smtp://localhost:1025',
  MAIL_FROM: 'Lagan <lagan@example.org>',
  PUBLIC_URL: 'https://example.org/lagan/',
  MEDIA_DIR: '/var/lib/lagan/media',
};

test('every missing setting is named at once', () => {
  expect(() => readServerSettings({})).toThrow(
    /DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PUBLIC_URL.*MEDIA_DIR/s,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/lagan'],
  ['SMTP_URL', 'localhost:1025'],
  ['DATABASE_URL', 'postgres://lagan:p@ss/word@localhost/lagan'],
  ['SMTP_URL', 'smtp://lagan:12/abc@localhost'],
  ['MAIL_FROM', 'Lagan'],
  ['PUBLIC_URL', 'example.org'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
])('%s=%s is refused with what it must be', (name, value) => {
  expect(() => readServerSettings({ ...environment, [name]: value })).toThrow(`${name} must`);
});

test('an empty setting takes its default', () => {
  expect(readServerSettings({ ...environment, PORT: '' }).PORT).toBe(3000);
});

test('PUBLIC_URL loses its closing slash', () => {
  expect(readServerSettings(environment).PUBLIC_URL).toBe('https://example.org/lagan');
});

test('TRUST_PROXY is a list of addresses and ranges', () => {
  const settings = readServerSettings({ ...environment, TRUST_PROXY: '::1, 10.0.0.0/8' });

  expect(settings.TRUST_PROXY).toEqual(['::1', '10.0.0.0/8']);
});

test('the admin commands need only DATABASE_URL', () => {
  const { DATABASE_URL } = environment;

  expect(readDatabaseSettings({ DATABASE_URL })).toEqual({ DATABASE_URL });
});
