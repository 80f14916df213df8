#include "graphics.hpp"

#include <freerdp/codec/color.h>

#include <algorithm>
#include <random>

#include "events.hpp"

namespace {

constexpr int kTileSize = 64;

RECTANGLE_16 toRectangle(Area area) {
  return {area.x, area.y, static_cast<UINT16>(area.x + area.width),
          static_cast<UINT16>(area.y + area.height)};
}

}  // namespace

Graphics::~Graphics() {
  if (channel_ != nullptr) {
    rdpgfx_server_context_free(channel_);
  }
  progressive_context_free(encoder_);
}

void Graphics::openPipeline(HANDLE channelManager) {
  channel_ = rdpgfx_server_context_new(channelManager);
  channel_->custom = this;
  channel_->rdpcontext = context_;
  channel_->CapsAdvertise = [](RdpgfxServerContext* channel, const RDPGFX_CAPS_ADVERTISE_PDU* pdu) {
    static_cast<Graphics*>(channel->custom)->isPipelineReady_ = true;
    const RDPGFX_CAPS_CONFIRM_PDU confirmation{&pdu->capsSets[0]};
    return channel->CapsConfirm(channel, &confirmation);
  };
  channel_->FrameAcknowledge = [](RdpgfxServerContext*,
                                  const RDPGFX_FRAME_ACKNOWLEDGE_PDU* pdu) -> UINT {
    printEvent("frameAcknowledged", R"("frameId":%u)", pdu->frameId);
    return CHANNEL_RC_OK;
  };
  channel_->Initialize(channel_, /*externalThread=*/TRUE);
  channel_->Open(channel_);
}

HANDLE Graphics::getEventHandle() const {
  return channel_ == nullptr ? nullptr : rdpgfx_server_get_event_handle(channel_);
}

void Graphics::handleMessages() {
  if (channel_ != nullptr && WaitForSingleObject(getEventHandle(), 0) == WAIT_OBJECT_0) {
    rdpgfx_server_handle_messages(channel_);
  }
}

void Graphics::showPicture(UINT16 width, UINT16 height) {
  width_ = width;
  height_ = height;
  if (channel_ != nullptr) {
    if (surfaceId_ != 0) {
      const RDPGFX_DELETE_SURFACE_PDU deletion{surfaceId_};
      channel_->DeleteSurface(channel_, &deletion);
    }
    MONITOR_DEF monitor{0, 0, width - 1, height - 1, MONITOR_PRIMARY};
    const RDPGFX_RESET_GRAPHICS_PDU reset{width, height, 1, &monitor};
    channel_->ResetGraphics(channel_, &reset);
    const RDPGFX_CREATE_SURFACE_PDU creation{++surfaceId_, width, height,
                                             GFX_PIXEL_FORMAT_XRGB_8888};
    channel_->CreateSurface(channel_, &creation);
    const RDPGFX_MAP_SURFACE_TO_OUTPUT_PDU mapping{surfaceId_, 0, 0, 0};
    channel_->MapSurfaceToOutput(channel_, &mapping);
  }
  const UINT16 leftWidth = width / 2;
  const UINT16 rightWidth = width - leftWidth;
  const UINT16 topHeight = height / 2;
  const UINT16 bottomHeight = height - topHeight;
  fillArea({0, 0, leftWidth, topHeight}, 0xff0000);
  fillArea({leftWidth, 0, rightWidth, topHeight}, 0x00ff00);
  fillArea({0, topHeight, leftWidth, bottomHeight}, 0x0000ff);
  fillArea({leftWidth, topHeight, rightWidth, bottomHeight}, 0xffffff);
}

void Graphics::fillArea(Area area, UINT32 color) {
  if (channel_ == nullptr) {
    sendBitmaps(area, color);
    return;
  }
  RECTANGLE_16 rectangle = toRectangle(area);
  const RDPGFX_COLOR32 pixel{static_cast<BYTE>(color), static_cast<BYTE>(color >> 8),
                             static_cast<BYTE>(color >> 16), 0xff};
  const RDPGFX_SOLID_FILL_PDU fill{surfaceId_, pixel, 1, &rectangle};
  sendFrame([&] { channel_->SolidFill(channel_, &fill); });
}

void Graphics::drawText(Area area, UINT32 seed) {
  constexpr int kStrokeSize = 4;
  constexpr int kLineHeight = 48;
  textPixels_.resize(size_t{width_} * height_, 0xffffff);
  for (int y = area.y; y < area.y + area.height; ++y) {
    std::mt19937 random(seed * height_ + y / kStrokeSize);
    UINT32 color = 0;
    for (int x = area.x; x < area.x + area.width; ++x) {
      if ((x - area.x) % kStrokeSize == 0) {
        color = y % kLineHeight < kLineHeight / 2 && random() % 4 == 0 ? 0x202020 : 0xffffff;
      }
      textPixels_[size_t{width_} * y + x] = color;
    }
  }

  REGION16 region;
  region16_init(&region);
  const RECTANGLE_16 rectangle = toRectangle(area);
  region16_union_rect(&region, &region, &rectangle);
  RDPGFX_SURFACE_COMMAND command{};
  command.surfaceId = surfaceId_;
  command.codecId = RDPGFX_CODECID_CAPROGRESSIVE;
  command.format = PIXEL_FORMAT_BGRX32;
  progressive_compress(encoder_, reinterpret_cast<const BYTE*>(textPixels_.data()),
                       textPixels_.size() * sizeof(UINT32), command.format, width_, height_,
                       width_ * sizeof(UINT32), &region, &command.data, &command.length);
  region16_uninit(&region);
  sendFrame([&] { channel_->SurfaceCommand(channel_, &command); });
}

void Graphics::sendBitmaps(Area area, UINT32 color) {
  std::vector<UINT32> pixels(kTileSize * kTileSize, color);
  const RECTANGLE_16 bounds = toRectangle(area);
  for (UINT32 top = bounds.top; top < bounds.bottom; top += kTileSize) {
    for (UINT32 left = bounds.left; left < bounds.right; left += kTileSize) {
      BITMAP_DATA tile{};
      tile.width = std::min<UINT32>(kTileSize, bounds.right - left);
      tile.height = std::min<UINT32>(kTileSize, bounds.bottom - top);
      tile.destLeft = left;
      tile.destTop = top;
      tile.destRight = left + tile.width - 1;
      tile.destBottom = top + tile.height - 1;
      tile.bitsPerPixel = 32;
      tile.bitmapLength = tile.width * tile.height * sizeof(UINT32);
      tile.bitmapDataStream = reinterpret_cast<BYTE*>(pixels.data());
      const BITMAP_UPDATE update{1, &tile, FALSE};
      context_->update->BitmapUpdate(context_, &update);
    }
  }
}

void Graphics::sendFrame(const std::function<void()>& sendCommands) {
  const RDPGFX_START_FRAME_PDU start{0, ++frameId_};
  channel_->StartFrame(channel_, &start);
  sendCommands();
  const RDPGFX_END_FRAME_PDU end{frameId_};
  channel_->EndFrame(channel_, &end);
}
