const fs = require('node:fs/promises');
const path = require('node:path');
const { buffer } = require('node:stream/consumers');

const BACKUP_ROOT = path.join(__dirname, '.backups');
const ROUTE_PREFIX = '/dev-backups/';
// <target>/<profileId>/<fileName>. No segment can hold a separator or start with a dot.
const ROUTE_PATTERN = /^(icloud|gdrive)\/([\w-]+)\/(\w[\w.-]*)?$/;

async function describeFile(filePath) {
  const { size, mtime } = await fs.stat(filePath);
  const fileName = path.basename(filePath);
  return { id: fileName, fileName, sizeBytes: size, modifiedAt: mtime, isUploaded: true };
}

async function listFiles(directory) {
  await fs.mkdir(directory, { recursive: true });
  const fileNames = await fs.readdir(directory);
  return Promise.all(fileNames.map((fileName) => describeFile(path.join(directory, fileName))));
}

async function writeFile(filePath, request) {
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await fs.writeFile(filePath, await buffer(request));
  // The browser supplies the time, because a script may have changed its clock.
  const modifiedAt = new Date(request.headers['x-modified-at'] ?? Date.now());
  await fs.utimes(filePath, modifiedAt, modifiedAt);
  return describeFile(filePath);
}

async function createResponseBody(request, directory, fileName) {
  if (!fileName) return JSON.stringify(await listFiles(directory));
  const filePath = path.join(directory, fileName);
  if (request.method === 'PUT') return JSON.stringify(await writeFile(filePath, request));
  if (request.method === 'DELETE') return fs.rm(filePath, { force: true });
  return fs.readFile(filePath);
}

/** Stores the preview's cloud backups in dev/.backups/<target>/<profileId>/. */
function createBackupMiddleware(nextMiddleware) {
  return async (request, response, next) => {
    if (!request.url.startsWith(ROUTE_PREFIX)) return nextMiddleware(request, response, next);
    const sendResponse = (status, body) =>
      response.writeHead(status, { 'X-Dev-Backups': '1', 'Cache-Control': 'no-store' }).end(body);

    const match = ROUTE_PATTERN.exec(request.url.slice(ROUTE_PREFIX.length));
    if (!match) return sendResponse(400, `Invalid backup path: url=${request.url}`);
    const [, target, profileId, fileName] = match;
    try {
      const directory = path.join(BACKUP_ROOT, target, profileId);
      return sendResponse(200, await createResponseBody(request, directory, fileName));
    } catch (error) {
      return sendResponse(error.code === 'ENOENT' ? 404 : 500, error.message);
    }
  };
}

module.exports = { createBackupMiddleware };
