function encodeInteger(value, byteCount) {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntLE(value, 0, byteCount);
  return bytes;
}

export function createChunk(id, content, declaredSize = content.length) {
  const padding = Buffer.alloc(content.length % 2);
  return Buffer.concat([Buffer.from(id), encodeInteger(declaredSize, 4), content, padding]);
}

export function createFormatChunk({
  formatTag = 1,
  channelCount = 2,
  sampleRateHz = 44100,
  bitDepth = 16,
  isExtensible = false,
} = {}) {
  const frameSize = (channelCount * bitDepth) / 8;
  const fields = [
    encodeInteger(isExtensible ? 0xfffe : formatTag, 2),
    encodeInteger(channelCount, 2),
    encodeInteger(sampleRateHz, 4),
    encodeInteger(sampleRateHz * frameSize, 4),
    encodeInteger(frameSize, 2),
    encodeInteger(bitDepth, 2),
  ];
  const extension = [
    encodeInteger(22, 2),
    Buffer.alloc(6),
    encodeInteger(formatTag, 2),
    Buffer.alloc(14),
  ];
  return createChunk('fmt ', Buffer.concat(isExtensible ? [...fields, ...extension] : fields));
}

export function createWavFile(chunks, declaredSize = undefined) {
  return createChunk('RIFF', Buffer.concat([Buffer.from('WAVE'), ...chunks]), declaredSize);
}
