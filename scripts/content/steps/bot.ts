import { getAcsTaskCode } from '@/content/acs-codes';
import { handbookSchema, type Handbook } from '@/content/aircraft-schema';
import type { Citation } from '@/content/study-schema';

import { GLOSSARY_FILE, loadGlossary } from '../bot/glossary';
import { listPassages } from '../bot/passages';
import type { ContentContext, ContentStep } from '../context';
import { loadAcsElements } from '../sources/acs';

interface AcsLookupEntry {
  taskTitle: string;
  text: string;
  source: Citation;
}

interface AircraftEntry extends Pick<Handbook['knowledge'], 'speeds' | 'limits'> {
  id: string;
  name: string;
  aliases: string[];
}

/** Each element by its code, and each task with its top-level knowledge elements. */
function buildAcsEntries(context: ContentContext): Record<string, AcsLookupEntry> {
  const entries: Record<string, AcsLookupEntry> = {};
  for (const element of loadAcsElements(context)) {
    const { code, doc, text, task_title: taskTitle, page_label: locator } = element;
    if (!doc || !locator) continue;
    const source = { doc, locator, keyTerms: [code] };
    entries[code] = { taskTitle, text, source };
    const task = (entries[getAcsTaskCode(code)] ??= { taskTitle, text, source });
    if (element.kind === 'knowledge' && /\d$/.test(code) && task.source !== source) {
      task.text += `\n${text}`;
    }
  }
  return entries;
}

function listAircraft(context: ContentContext): AircraftEntry[] {
  return context.readYamlDirectory('content/aircraft', handbookSchema).flatMap(({ id, value }) => {
    const names = loadGlossary(context).aircraft[id];
    if (!names) context.reportError(GLOSSARY_FILE, `aircraft has no entry ${id}`);
    const { speeds, limits, fuel } = value.knowledge;
    return names ? [{ id, ...names, speeds, limits: [...limits, ...fuel] }] : [];
  });
}

const step: ContentStep = {
  compile(context) {
    const { equivalents, searchSynonyms, stopWords } = loadGlossary(context);
    context.outputs.writeServerJson('bot', {
      passages: listPassages(context),
      acsEntries: buildAcsEntries(context),
      aircraft: listAircraft(context),
      synonyms: [...equivalents, ...searchSynonyms],
      stopWords,
    });
  },
};

export default step;
