/**
 * A checklist is an audit's own snapshot of its template items, in walking
 * order. It never changes, so an item is addressed by its index.
 *
 * The packed form is what the phone stores. A stock list repeats the same
 * choices on every unit, so each distinct list of choices is stored once.
 */
export function packChecklist(templateItems) {
  const choiceListIndexes = new Map();
  const choiceLists = [];
  let lastChoices = null;
  let lastChoicesJson = null;
  const itemsBySection = new Map();
  const sortedItems = [...templateItems].sort(
    (left, right) => left.order - right.order,
  );

  function getChoiceListIndex(choices) {
    // Consecutive items usually share one array, which then needs no serializing.
    if (choices !== lastChoices) {
      lastChoices = choices;
      lastChoicesJson = JSON.stringify(choices);
    }
    if (!choiceListIndexes.has(lastChoicesJson)) {
      choiceListIndexes.set(lastChoicesJson, choiceLists.length);
      choiceLists.push(choices);
    }
    return choiceListIndexes.get(lastChoicesJson);
  }

  for (const item of sortedItems) {
    const { id, section, title, ref, instruction, mandatory } = item;
    const choiceListIndex = getChoiceListIndex(item.choices);
    if (!itemsBySection.has(section)) itemsBySection.set(section, []);
    itemsBySection
      .get(section)
      .push({ id, title, ref, instruction, mandatory, choiceListIndex });
  }

  const sections = [...itemsBySection].map(([name, items]) => ({
    name,
    items,
  }));
  return { choiceLists, sections };
}

export function unpackChecklist({ choiceLists, sections }) {
  return {
    sections: sections.map(({ name, items }) => ({
      name,
      itemCount: items.length,
    })),
    items: sections.flatMap((section, sectionIndex) =>
      section.items.map(item => ({
        id: item.id,
        title: item.title,
        ref: item.ref,
        instruction: item.instruction,
        mandatory: item.mandatory,
        choices: choiceLists[item.choiceListIndex],
        section: section.name,
        sectionIndex,
      })),
    ),
  };
}
