// Finding things in XML, whatever prefix a maker gives its tags.
import { parse } from 'txml/txml';

const nameOf = (node) => node.tagName?.slice(node.tagName.indexOf(':') + 1);

/** Every node at this path below `node`. */
export const all = (node, ...path) =>
  path.reduce(
    (nodes, name) =>
      nodes.flatMap(({ children }) => children.filter((child) => nameOf(child) === name)),
    [node],
  );

export const textAt = (node, ...path) =>
  all(node, ...path)[0]
    ?.children.filter((child) => typeof child === 'string')
    .join('')
    .trim() ?? '';

export const numberAt = (node, ...path) => Number(textAt(node, ...path)) || 0;
export const momentOf = (text) => Date.parse(text) || null;

/** The document's root, which has this name. A file that was cut short throws. */
export function rootOf(text, name) {
  if (!text.slice(-2000).includes(`${name}>`)) throw new Error('The root is never closed');
  return all({ children: parse(text, { decodeEntities: true, selfClosingTags: [] }) }, name)[0];
}
