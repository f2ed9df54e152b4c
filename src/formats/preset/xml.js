import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {LIMITS} from '../../constants/limits';
import {NotPresetError} from './errors';

const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';
// It would be half of the text nodes, which the parser is slow to build.
const INDENTATION = />\r?\n[ \t]*</g;

// Well-formed by this pattern alone, which spares the slow validator most of a preset.
const PLAIN_ELEMENT = /<([A-Za-z]+)>[^<&]*<\/\1>(?=<)/g;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  ignorePiTags: true,
  // Values stay text, so that the name 007 is not the number 7.
  parseTagValue: false,
  trimValues: false,
  // Also enables numeric character references.
  htmlEntities: true,
  // Spares building a path string for each node.
  jPath: false,
  // The option counts an element's ancestors.
  maxNestedTags: LIMITS.maxXmlDepth - 1,
});

function createElement(name, childNodes, attributes = {}) {
  const element = {name, attributes, children: [], text: ''};
  for (const node of childNodes) {
    if (TEXT_KEY in node) {
      element.text += node[TEXT_KEY];
    } else {
      // The name is the first key, before that of any attributes.
      const childName = Object.keys(node)[0];
      element.children.push(
        createElement(childName, node[childName], node[ATTRIBUTES_KEY]),
      );
    }
  }
  return element;
}

function parseNodes(xml) {
  try {
    return parser.parse(xml);
  } catch (error) {
    throw new NotPresetError(
      error.message.includes('nested')
        ? `Its elements are nested more than ${LIMITS.maxXmlDepth} deep.`
        : "It isn't valid XML.",
    );
  }
}

/** Returns the root element as `{name, attributes, children, text}`. */
export function parseXml(text) {
  // Also drops a byte order mark.
  const xml = text.trim().replace(INDENTATION, '><');
  if (!xml.startsWith('<')) {
    throw new NotPresetError(xml === '' ? 'It is empty.' : "It isn't XML.");
  }
  if (/<!DOCTYPE/i.test(xml)) {
    throw new NotPresetError("A preset can't have a DOCTYPE.");
  }
  const {err: syntaxError} = XMLValidator.validate(
    xml.replace(PLAIN_ELEMENT, ''),
  );
  if (syntaxError) {
    throw new NotPresetError("It isn't valid XML, or a part of it is missing.");
  }
  const roots = createElement('', parseNodes(xml)).children;
  if (roots.length !== 1) {
    throw new NotPresetError("It isn't valid XML.");
  }
  return roots[0];
}

export function findChild(element, name) {
  return element?.children.find(child => child.name === name);
}

/** Returns the `<itemName>` elements inside the child `<listName>`. */
export function listItems(element, listName, itemName) {
  const children = findChild(element, listName)?.children ?? [];
  return children.filter(child => child.name === itemName);
}

/** Returns an element's text, else its `value`; undefined when it has neither. */
export function getContent(element) {
  return element && (element.text.trim() || getField(element, 'value'));
}

/** Returns a field given as a child element or an attribute; undefined when blank. */
export function getField(element, name) {
  return (
    getContent(findChild(element, name)) ??
    (element?.attributes[name]?.trim() || undefined)
  );
}
