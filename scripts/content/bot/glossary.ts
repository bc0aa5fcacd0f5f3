import { glossarySchema, type Glossary } from '@/content/glossary-schema';

import { memoizeByContext } from '../context';

export const GLOSSARY_FILE = 'content/glossary.yaml';

const EMPTY_GLOSSARY: Glossary = {
  equivalents: [],
  searchSynonyms: [],
  aircraft: {},
  stopWords: { en: [], es: [] },
};

export const loadGlossary = memoizeByContext((context): Glossary => {
  const hasFile = context.listFiles('content', '.yaml').includes(GLOSSARY_FILE);
  return (hasFile && context.readYamlFile(GLOSSARY_FILE, glossarySchema)) || EMPTY_GLOSSARY;
});
