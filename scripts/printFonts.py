"""Makes the PDF's fonts from the screen's: pip install fonttools && python scripts/printFonts.py

Inter's contextual alternates take the PDF library longer than all the rest of a report, and it
caches no text that asks for tabular digits. So these copies keep only kerning and accents, and
their digits are tabular from the start.
"""

from fontTools import subset
from fontTools.ttLib import TTFont

# The end of the range in src/services/export/pdf/coverage.ts.
LAST_CODE_POINT = 0x27FF


def tabular_forms(font):
    gsub = font["GSUB"].table
    feature = next(each for each in gsub.FeatureList.FeatureRecord if each.FeatureTag == "tnum")
    forms = {}
    for index in feature.Feature.LookupListIndex:
        for table in gsub.LookupList.Lookup[index].SubTable:
            forms.update(getattr(table, "ExtSubTable", table).mapping)
    return forms


for weight in ("Regular", "SemiBold"):
    font = TTFont(f"assets/fonts/Inter-{weight}.ttf", recalcTimestamp=False)
    forms = tabular_forms(font)
    for table in font["cmap"].tables:
        for digit in map(ord, "0123456789"):
            table.cmap[digit] = forms.get(table.cmap[digit], table.cmap[digit])
    options = subset.Options(layout_features=["kern", "mark"], hinting=False, name_IDs=["*"])
    options.drop_tables += ["GSUB"]
    subsetter = subset.Subsetter(options)
    subsetter.populate(unicodes=range(LAST_CODE_POINT + 1))
    subsetter.subset(font)
    font.save(f"assets/fonts/pdf/Inter-{weight}.ttf")
