/** Text by language code. A copy saved by an earlier release may lack it. */
type Translations = Record<string, string> | undefined;

/** A city or a stop. */
export interface Named {
  name: string;
  nameTranslations?: Translations;
}

/** The feed's or the operator's translation into `language` if there is one, else `name`. */
export function getTranslatedName({ name, nameTranslations }: Named, language: string): string {
  return nameTranslations?.[language] ?? name;
}

export function getHeadsign(
  bus: { headsign: string; headsignTranslations?: Translations },
  language: string,
): string {
  return getTranslatedName(
    { name: bus.headsign, nameTranslations: bus.headsignTranslations },
    language,
  );
}
