export const conversion = {
  tookTooLong: "Converting this file took too long. Split it into smaller files and upload those.",
  outOfMemory:
    "This file needs more memory than a conversion may use. Split it into smaller files and upload those.",
  crashed:
    "The converter stopped on this file, which may be damaged. Export it again and upload the new file.",
  empty: "This file is empty. Export or download it again and upload the new file.",
  foreign: {
    unknown: "This is not a PDF, JPG, PNG, DWG, IFC or RVT file. Export it as one of those.",
    dxf: "This is a DXF file. Save it as DWG or plot it to PDF, and upload that.",
    picture: "This picture is in {{format}} format. Save it as JPG or PNG and upload that.",
    document: "This is an office document, such as Word or Excel. Save it as PDF and upload that.",
    archive: "This is a {{format}} archive. Unpack it and upload the drawings in it.",
  },
  image: {
    damaged: "This picture is damaged or cut off. Export it again and upload the new file.",
    tooLarge:
      "This picture has {{megapixels}} megapixels, and the limit is {{limit}}. Export it at a lower resolution.",
  },
  pdf: {
    damaged: "This PDF is damaged or cut off. Export it again and upload the new file.",
    noPages: "This PDF has no pages. Export it again and upload the new file.",
    locked: "This PDF is locked with a password. Upload a copy that opens without one.",
    tooManyPages:
      "This PDF has {{pages}} pages, and the limit is {{limit}}. Split it and upload the parts.",
    damagedPage: "Page {{page}} of this PDF is damaged. Export it again and upload the new file.",
  },
  dwg: {
    damaged: "This DWG is damaged or cut off. Save it again and upload the new file.",
    locked: "This DWG is locked with a password. Upload a copy that opens without one.",
    unknownVersion:
      "This DWG is older than R13 or newer than the 2018 format. Save it as DWG 2018 or plot it to PDF.",
    nothingToDraw: "This DWG holds nothing that can be drawn. Plot it to PDF and upload that.",
    nestedTooDeep:
      "This DWG has blocks nested more than {{limit}} deep, or a block inside itself. Plot it to PDF and upload that.",
    tooManyObjects:
      "This DWG has more than {{limit, number}} objects, counting those in blocks. Plot it to PDF and upload that.",
  },
  notShown: {
    references_one:
      "The external reference {{names}} isn't shown. Bind it into the DWG to include it.",
    references_other:
      "{{count, number}} external references aren't shown: {{names}}. Bind them into the DWG to include them.",
    pictures_one: "1 picture or underlay isn't shown.",
    pictures_other: "{{count, number}} pictures or underlays aren't shown.",
    solids_one: "1 region or 3D solid isn't shown.",
    solids_other: "{{count, number}} regions or 3D solids aren't shown.",
    custom_one: "1 object from AutoCAD Architecture or another add-on isn't shown.",
    custom_other:
      "{{count, number}} objects from AutoCAD Architecture or another add-on aren't shown.",
    other_one: "1 construction line, symbol or other object isn't shown.",
    other_other: "{{count, number}} construction lines, symbols or other objects aren't shown.",
    unreadable_one: "1 object couldn't be read and isn't shown.",
    unreadable_other: "{{count, number}} objects couldn't be read and aren't shown.",
    strays_one: "1 object far outside the plan isn't shown.",
    strays_other: "{{count, number}} objects far outside the plan aren't shown.",
  },
};
