#include "binding/Dynamic.h"

#include <algorithm>

namespace sirocco {

Dynamic Dynamic::createArray() {
  Dynamic array;
  array.type_ = Type::kArray;
  return array;
}

Dynamic Dynamic::createObject(std::initializer_list<std::pair<const char*, Dynamic>> fields) {
  Dynamic object;
  object.type_ = Type::kObject;
  for (const auto& [key, value] : fields) {
    object.addField(key, value);
  }
  return object;
}

const Dynamic& Dynamic::getItem(size_t index) const {
  static const Dynamic undefined;
  return index < items_.size() ? items_[index] : undefined;
}

const Dynamic& Dynamic::getField(std::string_view key) const {
  const auto position = std::find(keys_.begin(), keys_.end(), key);
  return getItem(position == keys_.end() ? items_.size() : position - keys_.begin());
}

void Dynamic::addField(std::string key, Dynamic value) {
  keys_.push_back(std::move(key));
  items_.push_back(std::move(value));
}

}  // namespace sirocco
