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
};
