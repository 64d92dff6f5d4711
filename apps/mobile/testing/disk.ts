import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import axios from 'axios';

// The part of expo-file-system that documents use, over a real temporary folder.

type Part = string | { path: string };

class Entry {
  path: string;
  constructor(...parts: Part[]) {
    this.path = join(
      ...parts.map((part) => (typeof part === 'string' ? part.replace('file://', '') : part.path)),
    );
  }
  get uri() {
    return `file://${this.path}`;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates = false } = {}) {
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
}

export class File extends Entry {
  write(content: string | Uint8Array) {
    fs.writeFileSync(this.path, content);
  }
  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }
  async move(target: File) {
    fs.renameSync(this.path, target.path);
  }
  /** As on Android, the file exists before the download has finished. */
  static async downloadFileAsync(
    url: string,
    target: File,
    { headers }: { headers: Record<string, string> },
  ) {
    target.write('');
    target.write((await axios.get(url, { headers, responseType: 'arraybuffer' })).data);
  }
}

export const Paths = { cache: new Directory(fs.mkdtempSync(join(tmpdir(), 'phone-cache-'))) };

export const cachedFiles = () =>
  fs
    .readdirSync(Paths.cache.path, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);
