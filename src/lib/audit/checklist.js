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
  const itemsBySection = new Map();
  const sortedItems = [...templateItems].sort(
    (left, right) => left.order - right.order,
  );

  for (const { section, order, choices, ...item } of sortedItems) {
    const choicesJson = JSON.stringify(choices);
    if (!choiceListIndexes.has(choicesJson)) {
      choiceListIndexes.set(choicesJson, choiceLists.length);
      choiceLists.push(choices);
    }
    if (!itemsBySection.has(section)) itemsBySection.set(section, []);
    itemsBySection
      .get(section)
      .push({ ...item, choiceListIndex: choiceListIndexes.get(choicesJson) });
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
