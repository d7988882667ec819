"""Makes the PDF's fonts from the screen's: pip install fonttools && python scripts/printFonts.py

Inter's OpenType features take the PDF library as long as all the rest of a report. So these copies
have none: their digits are tabular from the start, and their kerning is a plain list of pairs.
"""

from string import ascii_letters

from fontTools import subset
from fontTools.ttLib import TTFont, newTable
from fontTools.ttLib.tables._k_e_r_n import KernTable_format_0

# The end of the range in src/services/export/pdf/coverage.ts.
LAST_CODE_POINT = 0x27FF
KERNED = ascii_letters + ".,-’ÄÖÜäöüéè"


def lookups_of(layout, tag):
    """The subtables of each lookup of one feature."""
    feature = next(each for each in layout.FeatureList.FeatureRecord if each.FeatureTag == tag)
    lookups = [layout.LookupList.Lookup[index] for index in feature.Feature.LookupListIndex]
    return [[getattr(each, "ExtSubTable", each) for each in lookup.SubTable] for lookup in lookups]


def tabular_forms(font):
    tables = [table for lookup in lookups_of(font["GSUB"].table, "tnum") for table in lookup]
    return {glyph: form for table in tables for glyph, form in table.mapping.items()}


def advance_between(lookup, left, right):
    """The first subtable that has the pair decides."""
    for table in lookup:
        if table.LookupType != 2 or left not in table.Coverage.glyphs:
            continue
        if table.Format == 1:
            pairs = table.PairSet[table.Coverage.glyphs.index(left)].PairValueRecord
            record = next((pair for pair in pairs if pair.SecondGlyph == right), None)
        else:
            row = table.Class1Record[table.ClassDef1.classDefs.get(left, 0)]
            record = row.Class2Record[table.ClassDef2.classDefs.get(right, 0)]
        if record is not None:
            return getattr(record.Value1, "XAdvance", 0)
    return 0


def kern_table(font):
    lookups = lookups_of(font["GPOS"].table, "kern")
    glyphs = [font.getBestCmap()[ord(letter)] for letter in KERNED]
    advances = {
        (left, right): sum(advance_between(lookup, left, right) for lookup in lookups)
        for left in glyphs
        for right in glyphs
    }
    pairs = KernTable_format_0()
    pairs.coverage = 1
    pairs.kernTable = {pair: advance for pair, advance in advances.items() if advance}
    table = newTable("kern")
    table.version, table.kernTables = 0, [pairs]
    return table


for weight in ("Regular", "SemiBold"):
    font = TTFont(f"assets/fonts/Inter-{weight}.ttf", recalcTimestamp=False)
    forms = tabular_forms(font)
    for table in font["cmap"].tables:
        for digit in map(ord, "0123456789"):
            table.cmap[digit] = forms.get(table.cmap[digit], table.cmap[digit])
    font["kern"] = kern_table(font)
    options = subset.Options(legacy_kern=True, hinting=False, name_IDs=["*"])
    options.drop_tables += ["GSUB", "GPOS", "GDEF"]
    subsetter = subset.Subsetter(options)
    subsetter.populate(unicodes=range(LAST_CODE_POINT + 1))
    subsetter.subset(font)
    font.save(f"assets/fonts/pdf/Inter-{weight}.ttf")
