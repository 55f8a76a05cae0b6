import { Parser } from 'htmlparser2';
import type { Steps } from '../work/steps';
import { ImportError } from './importError';

const CHARACTERS_PER_STEP = 8192;
/** Far beyond any real file. The parser's cost is quadratic in the depth. */
const MAX_DEPTH = 200;

export interface XmlElement {
  /** In lower case and without its prefix, because real files use any namespace or none. */
  name: string;
  attributes: Record<string, string | undefined>;
  text: string;
  children: XmlElement[];
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

/** Undefined when the child is absent or blank. */
export function getChildText(parent: XmlElement | undefined, name: string): string | undefined {
  return findChild(parent, name)?.text.trim() || undefined;
}

export function listDescendants(parent: XmlElement): XmlElement[] {
  return parent.children.flatMap((child) => [child, ...listDescendants(child)]);
}

/** Callbacks by element name. */
type ElementHandlers = Map<string, (element: XmlElement) => void>;

/** Streams through `xml`, building a tree only for the elements that `handlers` names. */
export function* streamElements(xml: string, handlers: ElementHandlers): Steps<void> {
  /** The open elements. Null marks one that is not being built. */
  const stack: (XmlElement | null)[] = [];
  let hasRoot = false;
  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        hasRoot = true;
        const name = tag.slice(tag.indexOf(':') + 1);
        const parent = stack[stack.length - 1];
        // Track segments are most of a large GPX file, and their content is never used.
        const isNeeded = (parent && name !== 'trkseg') || handlers.has(name);
        const element = isNeeded ? { name, attributes, text: '', children: [] } : null;
        if (element) parent?.children.push(element);
        stack.push(element);
        if (stack.length > MAX_DEPTH) throw new ImportError('malformed');
      },
      ontext(text) {
        const element = stack[stack.length - 1];
        if (element) element.text += text;
      },
      onclosetag() {
        const element = stack.pop();
        if (element) handlers.get(element.name)?.(element);
      },
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );

  for (let start = 0; start < xml.length; start += CHARACTERS_PER_STEP) {
    parser.write(xml.slice(start, start + CHARACTERS_PER_STEP));
    yield start / xml.length;
  }
  if (!hasRoot || stack.length > 0) throw new ImportError('malformed');
}
