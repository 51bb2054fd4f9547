import type en from '../en/timesheets';

export default {
  title: 'Bảng công',
  period: {
    label: 'Khoảng thời gian',
    thisWeek: 'Tuần này',
    lastWeek: 'Tuần trước',
    custom: 'Chọn ngày',
  },
  range: {
    from: 'Từ ngày',
    to: 'Đến ngày',
    reversed: 'Ngày cuối đang trước ngày đầu. Hãy đổi một trong hai ngày.',
    tooLong:
      'Khoảng này dài {{dayCount}} ngày. Hãy chọn tối đa {{maxDayCount}} ngày.',
  },
  workedInRange: 'Giờ làm · {{range}}',
  breakTotal: 'Nghỉ {{duration}}',
  attention: {
    title: 'Cần xem lại',
    open_from_earlier_date: 'Chưa ra ca',
    longer_than_16_hours: 'Dài hơn 16 giờ',
  },
  staff: {
    title: 'Thợ',
    eyebrow: 'Bảng công',
    inactive: 'Không còn hoạt động',
    noHours: 'Không có giờ làm',
  },
  empty: {
    title: 'Không có ca nào trong những ngày này',
    staffMessage: 'Nếu có ngày đi làm mà chưa vào ca, hãy thêm ca ở bên dưới.',
    shopMessage:
      'Không có giờ làm trong những ngày này. Bấm vào tên thợ để thêm ca bị thiếu.',
  },
  export: {
    action: 'Xuất tệp CSV',
    fileName: 'bang-cong_{{from}}_{{to}}.csv',
    failed: 'Không chia sẻ được tệp. Hãy thử lại.',
  },
  shift: {
    since: 'Từ {{time}}',
    break: {
      manual: 'Giờ nghỉ',
      auto: 'Nghỉ tự động',
    },
  },
  preview: {
    worked: 'Làm {{duration}}',
    workedSoFar: 'Đã làm {{duration}}',
    before: 'Trước đó làm {{duration}}',
    loading: 'Đang tính giờ…',
    incomplete: 'Chọn đủ các giờ để xem tổng giờ làm.',
    invalid: 'Sửa giờ có viền đỏ để xem tổng giờ làm.',
    unavailable: 'Hiện chưa tính được giờ làm.',
  },
  editor: {
    correctTitle: 'Sửa ca',
    addTitle: 'Thêm ca bị thiếu',
    shopTimeZone:
      'Giờ được tính theo múi giờ của tiệm, không theo điện thoại này.',
    clockIn: 'Vào ca',
    clockOut: 'Ra ca',
    dateOf: '{{field}}: ngày',
    timeOf: '{{field}}: giờ',
    setTime: 'Chọn giờ',
    timeRequired: 'Hãy chọn giờ để tiếp tục.',
    openShiftHint: 'Vẫn đang trong ca. Để đóng ca, hãy chọn giờ ra về thực tế.',
    keepOpen: 'Để ca tiếp tục mở',
    repeated: {
      question: 'Đồng hồ được vặn lùi nên giờ này lặp lại hai lần. Là lần nào?',
      first: 'Lần đầu',
      second: 'Lần sau',
    },
    breaks: 'Giờ nghỉ',
    break: {
      title: 'Lần nghỉ {{number}}',
      automatic: 'Tự động bắt đầu',
      start: 'Bắt đầu',
      end: 'Kết thúc',
      startOf: 'Bắt đầu lần nghỉ {{number}}',
      endOf: 'Kết thúc lần nghỉ {{number}}',
      add: 'Thêm giờ nghỉ',
      remove: 'Xóa lần nghỉ {{number}}',
      open: 'Vẫn đang nghỉ.',
      shortened: 'Sẽ kết thúc lúc ra ca.',
      dropped_one: '{{count}} lần nghỉ tự động sau giờ ra ca sẽ được xóa.',
      dropped_other: '{{count}} lần nghỉ tự động sau giờ ra ca sẽ được xóa.',
    },
    reason: 'Lý do',
    reasonPlaceholder: 'Ví dụ: quên ra ca',
    reasonHint: '{{name}} sẽ thấy thay đổi này và lý do của bạn.',
    saveCorrection: 'Lưu chỉnh sửa',
    saveAddition: 'Thêm ca',
    changed:
      'Ca này vừa thay đổi. Phần bạn sửa vẫn còn: hãy xem lại giờ rồi lưu.',
    hasActiveTurn:
      'Thợ này đang có tua. Hãy hoàn tất hoặc hủy tua trên bảng tua trước.',
    saved: {
      corrected: 'Đã sửa ca',
      added: 'Đã thêm ca',
      unchanged: 'Không có giờ nào thay đổi',
    },
  },
} satisfies typeof en;
