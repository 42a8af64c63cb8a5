import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import { dependencies } from '../../package.json';

const REPEATED_ELEMENTS = ['uses-permission', 'uses-permission-sdk-23', 'include', 'exclude', 'style', 'item', 'color'];

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: name => REPEATED_ELEMENTS.includes(name),
});

export function readText(path: string) {
  return readFileSync(path, 'utf8');
}

/** Throws when the file is not well-formed. */
export function readXml(path: string) {
  return xmlParser.parse(readText(path), true);
}

export function readPlist(path: string) {
  return plist.parse(readText(path));
}

export function findFiles(directory: string, pathPattern: RegExp) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => pathPattern.test(path))
    .map(path => join(directory, path));
}

/** Searches the dependencies that have native code, which are the ones that React Native links. */
export function findNativeLibraryFiles(pathPattern: RegExp) {
  return Object.keys(dependencies)
    .map(name => join('node_modules', name))
    .filter(directory => readdirSync(directory).some(entryName => entryName.endsWith('.podspec')))
    .flatMap(directory => findFiles(directory, pathPattern));
}
